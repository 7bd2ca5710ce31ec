{{template "header" "ব্যবহারের শর্তাবলি · Terms of use"}}
<section>
  <h1>ব্যবহারের শর্তাবলি</h1>
  <p>ময়না পরিচালনা করে {{.OperatorName}}। অ্যাপটি ব্যবহার করলে আপনি এই শর্তগুলো মেনে নিচ্ছেন। বয়স ১৮-র কম হলে অভিভাবকের অনুমতি নিন। <a href="#en" lang="en">Read in English</a></p>
  <h2>পাঠ ও শিক্ষক</h2>
  <p>সব পাঠ ও অনুশীলন নিজে শেখার জন্য বিনামূল্যে। মডেল টেস্টগুলো অনুশীলনের জন্য, বোর্ডের প্রশ্ন নয়। এআই শিক্ষকের উত্তর স্বয়ংক্রিয়, তাই ভুল হতে পারে; ভুল দেখলে রিপোর্ট করুন।</p>
  <h2>সাবস্ক্রিপশন</h2>
  <p>সাবস্ক্রিপশন নিলে বিজ্ঞাপন থাকে না এবং হার্ট ফুরায় না। দাম ও মেয়াদ কেনার আগে দেখানো হয়। বাতিল না করা পর্যন্ত Google Play বা App Store নিজে থেকেই এটি নবায়ন করে। বাতিল করা ও টাকা ফেরত চাওয়া যায় সেই স্টোরেই। অ্যাকাউন্ট মুছলে সাবস্ক্রিপশন বাতিল হয় না।</p>
  <h2>সঠিক ব্যবহার</h2>
  <p>আপত্তিকর নাম দেবেন না, অন্যের পরিচয় নেবেন না, লিগে প্রতারণা করবেন না। এসব নিয়ম ভাঙলে আমরা অ্যাকাউন্ট সরিয়ে দিতে পারি।</p>
  <h2>পরিবর্তন</h2>
  <p>সেবাটি সব সময় চালু থাকবে, এমন নিশ্চয়তা আমরা দিতে পারি না। শর্ত বদলালে এই পাতায় জানানো হবে।</p>
</section>
<section id="en" lang="en">
  <h1>Terms of use</h1>
  <p>Moyna is run by {{.OperatorName}}. By using the app you accept these terms. If you are under 18, ask a parent or guardian first.</p>
  <h2>Lessons and the teacher</h2>
  <p>Every lesson and exercise is free for your own learning. Mock tests are practice, not board papers. The AI teacher's replies are automatic and can be wrong; please report any that are.</p>
  <h2>Subscription</h2>
  <p>A subscription removes ads and keeps your hearts from running out. Its price and period are shown before you buy. Google Play or the App Store renews it until you cancel. Cancel it, or ask for a refund, in that store. Deleting your account does not cancel it.</p>
  <h2>Fair use</h2>
  <p>Do not use an offensive name, pose as someone else or cheat in the League. We may remove an account that does.</p>
  <h2>Changes</h2>
  <p>We cannot promise that the service is always available. Any change to these terms will appear on this page.</p>
</section>
{{template "footer" .}}
