package catalog

import (
	"net/url"
	"time"
)

var houseAdFeatures = []string{"dictionary", "writing", "listening", "exams", "teacher"}

// AdCampaign is a sponsor's ad, which opens LinkURL, or a house ad, which opens Feature.
// ImageURL is relative to the content directory.
type AdCampaign struct {
	ID          string     `json:"id"`
	IsHouseAd   bool       `json:"isHouseAd"`
	SponsorName string     `json:"sponsorName"`
	TitleEn     string     `json:"titleEn"`
	TitleBn     string     `json:"titleBn"`
	BodyEn      string     `json:"bodyEn"`
	BodyBn      string     `json:"bodyBn"`
	ActionEn    string     `json:"actionEn"`
	ActionBn    string     `json:"actionBn"`
	ImageURL    *string    `json:"imageUrl"`
	LinkURL     *string    `json:"linkUrl"`
	Feature     *string    `json:"feature"`
	StartsAt    *time.Time `json:"startsAt"`
	EndsAt      *time.Time `json:"endsAt"`
	Weight      int        `json:"weight"`
}

// Validate returns the campaign's problems.
func (campaign AdCampaign) Validate() []Problem {
	c := newChecker()
	c.checkID(campaign.ID)
	c.checkText("sponsorName", campaign.SponsorName)
	c.checkEnglish("titleEn", campaign.TitleEn)
	c.checkBangla("titleBn", campaign.TitleBn)
	c.checkEnglish("bodyEn", campaign.BodyEn)
	c.checkBangla("bodyBn", campaign.BodyBn)
	c.checkEnglish("actionEn", campaign.ActionEn)
	c.checkBangla("actionBn", campaign.ActionBn)
	c.checkRange("weight", "weight", campaign.Weight, 1, 100)
	if campaign.IsHouseAd || campaign.Feature != nil {
		c.checkEnum("feature", readOptionalText(campaign.Feature), houseAdFeatures)
	}
	if !campaign.IsHouseAd || campaign.LinkURL != nil {
		linkURL := readOptionalText(campaign.LinkURL)
		if link, err := url.Parse(linkURL); err != nil || link.Scheme != "https" || link.Host == "" {
			c.addProblem("linkUrl", "%q is not an https URL", linkURL)
		}
	}
	if campaign.StartsAt != nil && campaign.EndsAt != nil && !campaign.EndsAt.After(*campaign.StartsAt) {
		c.addProblem("endsAt", "%s is not after startsAt", campaign.EndsAt.Format(time.RFC3339))
	}
	return *c.problems
}

func readOptionalText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}
